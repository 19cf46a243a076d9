{% for mail in mail_items %}
<article>
  <details {% if loop.first %}open{% endif %}>
    <summary>
      <strong>{{ mail.subject }}</strong>
      <span class="hint">{{ mail.to }} · {{ mail.sentAt[:16] | replace("T", " ") }} UTC</span>
    </summary>
    <pre>{{ mail.text | trim | urlize(target="_blank") }}</pre>
    <details>
      <summary class="hint">HTML version</summary>
      <iframe sandbox loading="lazy" title="{{ mail.subject }}" srcdoc="{{ mail.html }}"></iframe>
    </details>
  </details>
</article>
{% else %}
<p class="empty">No mail yet.</p>
{% endfor %}
