{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.password_link.title }}{% endblock %}
{% block content %}
<div class="card narrow">
  {{ ui.emblem("lock") }}
  <h1>{{ text.password_link.title }}</h1>
  <p class="secondary">{{ text.password_link.introduction }}</p>
  {{ ui.banner() }}
  <form class="stack" method="post" action="/password-link" novalidate>
    {{ ui.csrf_field() }}
    {{ ui.email_field() }}
    <button class="button">{{ text.password_link.submit }}</button>
  </form>
  <a class="text-button" href="/sign-in">{{ text.layout.back_to_sign_in }}</a>
</div>
{% endblock %}
