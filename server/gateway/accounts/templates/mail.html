{# Many mail clients drop style sheets, so the light theme is inline and the dark one optional. #}
<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ content.subject }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        body { background: #0e141b !important; color: #edf1f6 !important; }
        .header { background: #12304d !important; }
        .card { background: #19222d !important; }
        .panel { background: #16324d !important; }
        .secondary { color: #a3afbf !important; }
        .button { background: #6db8ff !important; color: #06213b !important; }
        .link { color: #8cc7ff !important; }
        .warning { border-color: #2a3644 !important; }
      }
    </style>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f5f7fa; color: #1f2937; font: 17px/1.55 Inter, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width: 100%; max-width: 540px; table-layout: fixed; overflow-wrap: break-word">
      <tr>
        <td class="header" style="padding: 18px 24px; border-radius: 12px 12px 0 0; background: #0071ce; color: #fff; font-size: 22px; font-weight: 700">Anamna</td>
      </tr>
      <tr>
        <td class="card" style="padding: 28px 24px; border-radius: 0 0 12px 12px; background: #fff">
          <h1 style="margin: 0 0 12px; font-size: 26px; line-height: 1.25">{{ content.heading }}</h1>
          <p style="margin: 0 0 20px">{{ content.introduction }}</p>
          {% if code is defined %}
          <p class="panel" style="margin: 0 0 20px; padding: 16px; border-radius: 12px; background: #e3f2fd; font-size: 38px; font-weight: 700; letter-spacing: 8px; text-align: center">{{ code }}</p>
          {% endif %}
          {% if device is defined %}
          <p class="panel" style="margin: 0 0 20px; padding: 16px; border-radius: 12px; background: #e3f2fd">
            <strong><bdi>{{ device.name or text.unnamed_device }}</bdi></strong><br />
            {{ device.linked_at | local_time(language, time_zone) }}
          </p>
          {% endif %}
          {% if url is defined %}
          <p style="margin: 0 0 20px">
            <a class="button" href="{{ url }}" style="display: block; padding: 14px 20px; border-radius: 12px; background: #0071ce; color: #fff; font-weight: 600; text-align: center; text-decoration: none">{{ content.action }}</a>
          </p>
          {% endif %}
          {% if lifetime_minutes is defined %}
          <p style="margin: 0 0 20px">{{ content.lifetime.format(minutes=lifetime_minutes) }}</p>
          {% endif %}
          {% if url is defined %}
          <p class="secondary" style="margin: 0 0 20px; color: #5b6472; font-size: 14px">
            {{ text.link_fallback }}<br />
            <a class="link" href="{{ url }}" style="color: #0062b3; word-break: break-all">{{ url }}</a>
          </p>
          {% endif %}
          <p class="warning" style="margin: 0; padding-top: 20px; border-top: 1px solid #e5e7eb">
            <strong>{{ content.warning_heading }}</strong><br />
            {{ content.warning }}
          </p>
        </td>
      </tr>
      <tr>
        <td class="secondary" style="padding: 16px 24px; color: #5b6472; font-size: 14px; text-align: center">{{ text.footer }}</td>
      </tr>
    </table>
  </body>
</html>
