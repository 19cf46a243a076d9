{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% set content = text.error_pages[code] %}
{% block title %}{{ content.title }}{% endblock %}
{% block content %}
{% set is_link_error = code in ["unknown_link", "expired_link", "used_link"] %}
<div class="card narrow">
  {{ ui.emblem("alert", "warning") }}
  <h1>{{ content.title }}</h1>
  <p>{{ content.explanation }}</p>
  <a class="button" href="{{ '/password-link' if is_link_error else '/sign-in' }}">{{ content.action }}</a>
  {% if is_link_error %}
  <a class="text-button" href="/sign-in">{{ text.layout.back_to_sign_in }}</a>
  {% endif %}
</div>
{% endblock %}
