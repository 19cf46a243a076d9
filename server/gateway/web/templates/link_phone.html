{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.link_phone.title }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="/static/pairing.css" />
<script type="module" src="/static/pairing.js"></script>
{% endblock %}
{% block content %}
{% set content = text.link_phone %}
{% macro new_code_form(button_class) %}
<form method="post" action="/link-phone">
  {{ ui.csrf_field() }}
  <button class="button {{ button_class }}">{{ ui.icon("refresh") }}{{ content.new_code }}</button>
</form>
{% endmacro %}
<div id="pairing" class="columns" data-status-url="/link-phone/{{ token_hash }}" data-ttl-seconds="{{ ttl_seconds }}">
  <div class="stack">
    <h1>{{ content.title }}</h1>
    {{ ui.step_list(content.steps) }}
    <p class="banner warning">{{ ui.icon("lock") }}{{ content.warning }}</p>
  </div>
  <div class="card centered" data-status="waiting">
    <div class="qr-code" role="img" aria-label="{{ content.qr_label }}">{{ qr_code }}</div>
    <p class="countdown" role="timer">
      {{ ui.icon("clock") }}{{ content.valid_for }}
      <strong id="countdown">{{ "%d:%02d" | format(ttl_seconds // 60, ttl_seconds % 60) }}</strong>
    </p>
    <p id="offline" class="banner warning" role="status" hidden>{{ ui.icon("alert") }}{{ content.offline }}</p>
    <div class="card-footer">
      <p class="secondary">{{ content.same_phone }}</p>
      <code id="payload">{{ payload }}</code>
      <div class="button-row">
        <button id="copy" class="button tonal" type="button" data-success-text="{{ content.copied }}" data-failure-text="{{ content.copy_failed }}">{{ ui.icon("copy") }}{{ content.copy_code }}</button>
        {{ new_code_form("tonal") }}
      </div>
      <p id="copy-result" role="status"></p>
    </div>
  </div>
  <div class="card centered outcome" data-status="expired" hidden>
    {{ ui.emblem("clock", "warning") }}
    <h2 tabindex="-1">{{ content.expired_title }}</h2>
    <p class="secondary">{{ content.expired_explanation }}</p>
    {{ new_code_form("") }}
  </div>
</div>
<div class="card centered narrow outcome" data-status="linked" hidden>
  {{ ui.emblem("check", "success") }}
  <h1 tabindex="-1">{{ content.linked_title }}</h1>
  <p><strong><bdi id="device-name">{{ text.phones.unnamed_device }}</bdi></strong></p>
  <p class="secondary">{{ content.linked_explanation }}</p>
  <a class="button" href="/phones">{{ content.see_phones }}</a>
</div>
{% endblock %}
