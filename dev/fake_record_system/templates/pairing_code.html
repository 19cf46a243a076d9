<div class="pairing-code">
  <div role="img" aria-label="Pairing QR code">{{ qr_svg | safe }}</div>
  <div>
    <p>Scan it in the app, or choose “Enter code” and paste this:</p>
    <p><code>{{ payload }}</code></p>
    <p class="hint">It works once, within {{ settings.pairing_code_ttl_seconds // 60 }} minutes.</p>
  </div>
</div>
