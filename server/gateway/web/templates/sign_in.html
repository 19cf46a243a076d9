{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.sign_in.title }}{% endblock %}
{% block content %}
<div class="columns">
  <div class="card">
    <h1>{{ text.sign_in.title }}</h1>
    <p class="secondary">{{ text.sign_in.introduction }}</p>
    {{ ui.banner(text.sign_in.notices) }}
    <form class="stack" method="post" action="/sign-in" novalidate>
      {{ ui.csrf_field() }}
      {{ ui.email_field() }}
      {{ ui.field("password", text.fields.password, ["missing_password", "wrong_password"], type="password", autocomplete="current-password") }}
      <button class="button">{{ text.sign_in.submit }}</button>
    </form>
    <div class="card-footer">
      <p class="secondary">{{ text.sign_in.first_visit }}</p>
      <a class="button tonal" href="/password-link">{{ text.password_link.title }}</a>
    </div>
  </div>
  <section class="stack introduction">
    {% include "illustration.html" %}
    <h2>{{ text.sign_in.tagline }}</h2>
    <p class="secondary">{{ text.sign_in.purpose }}</p>
    {{ ui.step_list(text.sign_in.steps) }}
  </section>
</div>
{% endblock %}
