<p class="success">{{ enrolment.displayName }} is enrolled, and is offered in the app's fake scanner.</p>
<pre>{{ result | tojson(indent=2) }}</pre>
