// The "Link a phone" page: the countdown, "Copy code", and polling for the scan.

const POLL_INTERVAL_MS = 2000;
const POLL_TIMEOUT_MS = 10000;

const pairing = document.getElementById("pairing");
const copyButton = document.getElementById("copy");
const offlineBanner = document.getElementById("offline");
// Relative to the page load, so that a wrong clock on this computer does not matter.
const expiresAt = Date.now() + Number(pairing.dataset.ttlSeconds) * 1000;

const showOutcome = (status) => {
  clearInterval(countdownTimer);
  pairing.hidden = status === "linked";
  for (const panel of document.querySelectorAll("[data-status]")) {
    panel.hidden = panel.dataset.status !== status;
  }
  // Moving the focus makes a screen reader announce the change.
  document.querySelector(`[data-status="${status}"] [tabindex]`).focus();
};

const updateCountdown = () => {
  const remainingSeconds = Math.round((expiresAt - Date.now()) / 1000);
  if (remainingSeconds <= 0) {
    showOutcome("expired");
    return;
  }
  const seconds = String(remainingSeconds % 60).padStart(2, "0");
  document.getElementById("countdown").textContent =
    `${Math.floor(remainingSeconds / 60)}:${seconds}`;
};

const fetchPairingState = async () => {
  const response = await fetch(pairing.dataset.statusUrl, {
    signal: AbortSignal.timeout(POLL_TIMEOUT_MS),
  });
  if (response.redirected) {
    location.replace(response.url);
  }
  return response.json();
};

// Polls until the server gives an outcome, so a scan in the last second still shows as linked.
const pollPairingState = async () => {
  const state = await fetchPairingState().catch(() => null);
  offlineBanner.hidden = state !== null;
  if (state === null || state.status === "waiting") {
    setTimeout(pollPairingState, POLL_INTERVAL_MS);
    return;
  }
  if (state.deviceName) {
    document.getElementById("device-name").textContent = state.deviceName;
  }
  showOutcome(state.status);
};

const copyPayload = async () => {
  const payload = document.getElementById("payload");
  const result = document.getElementById("copy-result");
  try {
    await navigator.clipboard.writeText(payload.textContent);
    result.textContent = copyButton.dataset.successText;
  } catch {
    getSelection().selectAllChildren(payload);
    result.textContent = copyButton.dataset.failureText;
  }
};

const countdownTimer = setInterval(updateCountdown, 1000);
setTimeout(pollPairingState, POLL_INTERVAL_MS);
copyButton.addEventListener("click", copyPayload);
