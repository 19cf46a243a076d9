{% macro icon(name) %}
<svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}" /></svg>
{%- endmacro %}

{% macro emblem(name, tone="info") %}
<span class="emblem {{ tone }}">{{ icon(name) }}</span>
{%- endmacro %}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}" />
{%- endmacro %}

{# The attempt limit's error, or the page's text for the `notice` parameter, if it has one. #}
{% macro banner(notices={}) %}
{% if error_code == "too_many_attempts" %}
<p class="banner warning" role="alert">
  {{ icon("clock") }}{{ text.form_errors.too_many_attempts.format(minutes=retry_after_minutes) }}
</p>
{% elif notice in notices %}
{% set is_warning = notice == "session_ended" %}
<p class="banner {{ 'warning' if is_warning else 'success' }}" role="status">
  {{ icon("clock" if is_warning else "check") }}{{ notices[notice] }}
</p>
{% endif %}
{% endmacro %}

{# A labelled input that shows the error if it is in `error_codes`. Other keywords are attributes. #}
{% macro field(name, label, error_codes=[], hint=None) %}
{% set has_error = error_code in error_codes %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <div class="field-control">
    <input id="{{ name }}" name="{{ name }}" aria-describedby="{{ name }}-help" required autocapitalize="none" spellcheck="false" {{ kwargs | xmlattr }} {% if has_error %}aria-invalid="true" autofocus{% endif %} />
    {% if kwargs.type == "password" %}
    <button class="text-button" type="button" aria-controls="{{ name }}" data-show-label="{{ text.fields.show }}" data-hide-label="{{ text.fields.hide }}" hidden>{{ text.fields.show }}</button>
    {% endif %}
  </div>
  <div id="{{ name }}-help">
    {% if has_error %}
    <p class="field-error" role="alert">{{ icon("alert") }}{{ text.form_errors[error_code] }}</p>
    {% elif hint %}
    <p class="field-hint">{{ hint }}</p>
    {% endif %}
  </div>
</div>
{% endmacro %}

{% macro email_field() %}
{{ field("email", text.fields.email, ["invalid_email"], type="email", autocomplete="username", value=email) }}
{% endmacro %}

{% macro step_list(steps) %}
<ol class="steps">
  {% for step in steps %}
  <li>{{ step }}</li>
  {% endfor %}
</ol>
{% endmacro %}

{% macro device_summary(device) %}
<div class="device">
  {{ emblem("phone") }}
  <p>
    <strong><bdi>{{ device.name or text.phones.unnamed_device }}</bdi></strong>
    <span class="secondary">{{ text.phones.linked_at.format(time=device.linked_at | local_time(language, time_zone)) }}</span>
  </p>
</div>
{% endmacro %}

{% macro email_address() %}
{% set local_part, _, domain = email.rpartition("@") %}
<strong>{{ local_part }}<wbr />@{{ domain }}</strong>
{%- endmacro %}
