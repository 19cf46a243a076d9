{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.set_password.title }}{% endblock %}
{% block content %}
<div class="card narrow">
  {{ ui.emblem("lock") }}
  <h1>{{ text.set_password.title }}</h1>
  <p>{{ text.set_password.introduction }} {{ ui.email_address() }}</p>
  <form class="stack" method="post" novalidate>
    {{ ui.csrf_field() }}
    {# Tells a password manager which account the password belongs to. #}
    <input type="email" autocomplete="username" value="{{ email }}" hidden />
    {{ ui.field("password", text.fields.new_password, ["password_length", "weak_password", "password_mismatch"], hint=text.set_password.hint, type="password", autocomplete="new-password") }}
    {{ ui.field("confirmation", text.fields.confirmation, type="password", autocomplete="new-password") }}
    <button class="button">{{ text.set_password.submit }}</button>
  </form>
</div>
{% endblock %}
