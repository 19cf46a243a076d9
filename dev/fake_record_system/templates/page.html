<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake record system · Anamna</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/static/page.css" />
    <script type="module" src="/static/page.js"></script>
  </head>
  <body>
    <header>
      <div>
        <h1>Fake record system</h1>
        <p>Plays the national record system for Anamna. The demo citizens are invented.</p>
      </div>
      <nav>
        <a href="{{ settings.dev_app_url }}" target="_blank">Open the app</a>
        <a href="{{ settings.public_url }}/sign-in" target="_blank">Open the web version</a>
      </nav>
    </header>
    <main>
      <div class="column">
        <section>
          <h2>Phones</h2>
          <form action="/actions/create-pairing-code" data-output="phone-result">
            <label for="phone-citizen">Citizen</label>
            <select id="phone-citizen" name="citizen_id" data-live>
              {% for citizen in linkable_citizens %}
              <option value="{{ citizen.citizenId }}">
                {{ citizen.displayName }} · {{ citizen.description }}
              </option>
              {% endfor %}
            </select>
            <div class="buttons">
              <button>Show pairing QR</button>
              <button class="danger" formaction="/actions/revoke-devices">Revoke devices</button>
            </div>
          </form>
          <div id="phone-result" role="status"></div>
        </section>

        <section>
          <h2>Issue a document</h2>
          <p class="hint">Its content is generated. An open app shows it without a refresh.</p>
          <form action="/actions/issue-document" data-output="document-result">
            <div class="fields">
              <div>
                <label for="document-profile">Patient</label>
                <select id="document-profile" name="profile_id" data-live>
                  {% for citizen in citizens %}
                  <option value="{{ citizen.profileId }}">{{ citizen.displayName }}</option>
                  {% endfor %}
                </select>
              </div>
              <div>
                <label for="document-type">Type</label>
                <select id="document-type" name="document_type">
                  {% for value, label in document_type_labels.items() %}
                  <option value="{{ value }}">{{ label }}</option>
                  {% endfor %}
                </select>
              </div>
            </div>
            <label for="document-title">Title (optional)</label>
            <input id="document-title" name="title" />
            <div class="buttons"><button>Issue document</button></div>
          </form>
          <div id="document-result" role="status"></div>
        </section>

        <section>
          <h2>Import a FHIR bundle</h2>
          <p class="hint">Enrols its patient, who can then link a phone.</p>
          <form action="/actions/import-bundle" data-output="bundle-result">
            <label for="bundle-file">FHIR R4 Bundle (JSON)</label>
            <input id="bundle-file" name="file" type="file" required />
            <div class="buttons"><button>Import bundle</button></div>
          </form>
          <div id="bundle-result" role="status"></div>
        </section>
      </div>

      <div class="column">
        <section>
          <h2>Reports received</h2>
          <div id="report-result" role="status"></div>
          <div id="reports" data-live>{% include "reports.html" %}</div>
        </section>

        <section>
          <h2>Mail sent</h2>
          <p class="hint">
            Sign in to the web version as {{ linkable_citizens[0].email }} with the password
            <code>{{ settings.dev_web_password }}</code>. The code arrives here.
          </p>
          <div id="mail" data-live>{% include "mail.html" %}</div>
        </section>
      </div>
    </main>
  </body>
</html>
