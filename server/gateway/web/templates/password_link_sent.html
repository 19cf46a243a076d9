{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.link_sent.title }}{% endblock %}
{% block content %}
<div class="card narrow">
  {{ ui.emblem("mail", "success") }}
  <h1>{{ text.link_sent.title }}</h1>
  <p>{{ text.link_sent.introduction }}</p>
  <p class="panel"><strong>{{ email }}</strong></p>
  <p>{{ text.link_sent.next_step }}</p>
  <div class="card-footer">
    <p class="secondary">{{ text.link_sent.no_message }}</p>
    <a class="button tonal" href="/password-link">{{ text.link_sent.retry }}</a>
    <a class="text-button" href="/sign-in">{{ text.layout.back_to_sign_in }}</a>
  </div>
</div>
{% endblock %}
