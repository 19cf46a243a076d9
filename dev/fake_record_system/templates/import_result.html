<p class="success">{{ enrolment.displayName }} is enrolled, and is offered in the app's fake scanner.</p>
<table>
  <caption>
    Documents: {{ result.createdCount }} new, {{ result.updatedCount }} updated,
    {{ result.unchangedCount }} unchanged
  </caption>
  {% for type, count in result.documentCounts.items() %}
  <tr><th>{{ document_type_labels[type] }}</th><td>{{ count }}</td></tr>
  {% endfor %}
  {% for name, count in result.clinicalSummaryCounts.items() %}
  <tr><th>Clinical summary: {{ name }}</th><td>{{ count }}</td></tr>
  {% endfor %}
</table>
{% if result.skipped %}
<table>
  <caption>Skipped resources</caption>
  {% for item in result.skipped %}
  <tr><th>{{ item.resourceType }} <span class="hint">{{ item.reason }}</span></th><td>{{ item.count }}</td></tr>
  {% endfor %}
</table>
{% endif %}
