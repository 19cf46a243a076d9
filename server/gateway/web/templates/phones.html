{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.phones.title }}{% endblock %}
{% block content %}
<div class="stack medium">
  {{ ui.banner(text.phones.notices) }}
  <h1>{{ text.phones.title }}</h1>
  {% if devices %}
  <p class="secondary">{{ text.phones.introduction }}</p>
  <ul class="card device-list">
    {% for device in devices %}
    <li>
      <div id="device-{{ loop.index }}">{{ ui.device_summary(device) }}</div>
      <a class="button danger" href="/phones/{{ device.id }}/disconnect" aria-describedby="device-{{ loop.index }}">{{ text.phones.disconnect }}</a>
    </li>
    {% endfor %}
  </ul>
  <a class="button fitted" href="/link-phone">{{ ui.icon("scan") }}{{ text.link_phone.title }}</a>
  {% else %}
  <div class="card centered">
    {% include "illustration.html" %}
    <h2>{{ text.phones.empty_title }}</h2>
    <p class="secondary">{{ text.phones.empty_explanation }}</p>
    <a class="button fitted" href="/link-phone">{{ ui.icon("scan") }}{{ text.link_phone.title }}</a>
  </div>
  {% endif %}
</div>
{% endblock %}
