{% for report in reports %}
<article>
  <div class="heading">
    <h3>{{ report.documentSnapshot.title }}</h3>
    <span class="badge">{{ report_status_labels[report.status] }}</span>
  </div>
  <p class="hint">
    {{ report.documentSnapshot.facilityName }} · {{ report.contactPhone }} · {{ report.contactEmail }}
  </p>
  {% if report.comment %}
  <blockquote>{{ report.comment }}</blockquote>
  {% endif %}
  {% if not report.status.startswith("resolved") %}
  <form action="/actions/change-report-status" data-output="report-result">
    <input type="hidden" name="report_id" value="{{ report.id }}" />
    <label for="message-{{ report.id }}">Message to the citizen (optional)</label>
    <input id="message-{{ report.id }}" name="message" />
    <div class="buttons">
      {% if report.status == "submitted" %}
      <button name="status" value="underReview">Start review</button>
      {% endif %}
      <button class="secondary" name="status" value="resolvedConfirmed">Confirm report</button>
      <button class="secondary" name="status" value="resolvedRejected">Reject report</button>
    </div>
  </form>
  {% endif %}
</article>
{% else %}
<p class="empty">No reports yet. In the app, open a document and report it as not performed.</p>
{% endfor %}
