// Behavior that every page shares. The forms also work without it.

const enablePasswordToggle = (button) => {
  const input = document.getElementById(button.getAttribute("aria-controls"));
  button.hidden = false;
  button.addEventListener("click", () => {
    const isMasked = input.type === "password";
    input.type = isMasked ? "text" : "password";
    button.textContent = isMasked ? button.dataset.hideLabel : button.dataset.showLabel;
  });
};

// A double click would send a single-use code twice and show the second response, a refusal.
const preventDoubleSubmit = (form) => {
  const RESUBMIT_DELAY_MS = 5000;
  form.addEventListener("submit", (event) => {
    if (form.hasAttribute("aria-busy")) {
      event.preventDefault();
      return;
    }
    form.setAttribute("aria-busy", "true");
    setTimeout(() => form.removeAttribute("aria-busy"), RESUBMIT_DELAY_MS);
  });
};

// Takes the citizen's name and phones off an unattended screen when the session ends.
const scheduleIdleRedirect = (timeoutSeconds) => {
  setTimeout(() => location.replace("/sign-in?notice=session_ended"), timeoutSeconds * 1000);
};

document.querySelectorAll("[data-show-label]").forEach(enablePasswordToggle);
document.querySelectorAll("form").forEach(preventDoubleSubmit);
if (document.body.dataset.idleTimeoutSeconds) {
  scheduleIdleRedirect(Number(document.body.dataset.idleTimeoutSeconds));
}
