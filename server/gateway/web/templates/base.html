{% from "components.html" import icon, csrf_field with context %}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{% if error_code %}{{ text.layout.error_prefix }} {% endif %}{% block title %}{% endblock %} · Anamna</title>
    <link rel="icon" href="/static/logo.svg" />
    <link rel="stylesheet" href="/static/theme.css" />
    <link rel="stylesheet" href="/static/components.css" />
    <link rel="stylesheet" href="/static/layout.css" />
    <script type="module" src="/static/page.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body {% if session %}data-idle-timeout-seconds="{{ idle_timeout_seconds }}"{% endif %}>
    <header class="site-header">
      <div class="site-header-row">
        <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="40" height="40" />Anamna</a>
        {% set other = text.layout.other_language %}
        <a class="pill" href="{{ page_url.include_query_params(language=other.code) }}" lang="{{ other.code }}" hreflang="{{ other.code }}">{{ icon("globe") }}{{ other.name }}</a>
      </div>
      {% if session %}
      <div class="site-header-row account-row">
        <nav class="tabs" aria-label="{{ text.layout.navigation }}">
          {% for path, label in [("/phones", text.phones.title), ("/link-phone", text.link_phone.title)] %}
          <a href="{{ path }}" {% if page_url.path.startswith(path) %}aria-current="page"{% endif %}>{{ label }}</a>
          {% endfor %}
        </nav>
        <form class="account" method="post" action="/sign-out">
          {{ csrf_field() }}
          <span class="account-name">{{ icon("person") }}<bdi>{{ session.display_name }}</bdi></span>
          <button class="text-button">{{ text.layout.sign_out }}</button>
        </form>
      </div>
      {% endif %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="site-footer">{{ text.layout.footer }}</footer>
  </body>
</html>
