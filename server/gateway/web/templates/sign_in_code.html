{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.code.title }}{% endblock %}
{% block content %}
<div class="card narrow">
  {{ ui.emblem("mail") }}
  <h1>{{ text.code.title }}</h1>
  <p>{{ text.code.introduction }} {{ ui.email_address() }}</p>
  {{ ui.banner(text.code.notices) }}
  <form class="stack" method="post" action="/sign-in/code" novalidate>
    {{ ui.csrf_field() }}
    {{ ui.field("code", text.fields.code, ["malformed_code", "wrong_code", "expired_code"], hint=text.code.hint, type="text", class="code-input", inputmode="numeric", autocomplete="one-time-code") }}
    <button class="button">{{ text.code.submit }}</button>
  </form>
  <form class="card-footer" method="post" action="/sign-in/new-code">
    {{ ui.csrf_field() }}
    <p class="secondary">{{ text.code.no_message }}</p>
    <button class="button tonal">{{ text.code.resend }}</button>
    <a class="text-button" href="/sign-in">{{ text.layout.back_to_sign_in }}</a>
  </form>
</div>
{% endblock %}
