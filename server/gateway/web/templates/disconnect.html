{% extends "base.html" %}
{% import "components.html" as ui with context %}
{% block title %}{{ text.disconnect.title }}{% endblock %}
{% block content %}
<form class="card narrow" method="post">
  {{ ui.csrf_field() }}
  <h1>{{ text.disconnect.title }}</h1>
  <div class="panel">{{ ui.device_summary(device) }}</div>
  <p>{{ text.disconnect.effect }}</p>
  <p class="secondary">{{ text.disconnect.reassurance }}</p>
  <button class="button destructive">{{ text.phones.disconnect }}</button>
  <a class="button tonal" href="/phones">{{ text.disconnect.cancel }}</a>
</form>
{% endblock %}
