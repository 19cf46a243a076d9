const POLL_INTERVAL_MS = 2000;

// Holds each live element's HTML as last served, which the user's input does not change.
const servedHtmlById = new Map(
  [...document.querySelectorAll("[data-live]")].map((element) => [element.id, element.innerHTML]),
);

/** Replaces only the elements that changed, so that a half-filled form elsewhere stays intact. */
const refreshLiveElements = async () => {
  const response = await fetch("/");
  const page = new DOMParser().parseFromString(await response.text(), "text/html");
  for (const { id, innerHTML } of page.querySelectorAll("[data-live]")) {
    if (servedHtmlById.get(id) !== innerHTML) {
      servedHtmlById.set(id, innerHTML);
      document.getElementById(id).innerHTML = innerHTML;
    }
  }
};

const submitForm = async (form, button) => {
  const response = await fetch(button.getAttribute("formaction") ?? form.action, {
    method: "POST",
    body: new FormData(form, button),
  });
  if (!response.ok) {
    throw new Error((await response.json()).message);
  }
  return response.text();
};

const showMessage = (output, className, textContent) => {
  const paragraph = document.createElement("p");
  output.replaceChildren(Object.assign(paragraph, { className, textContent }));
};

const handleSubmit = async (event) => {
  event.preventDefault();
  const output = document.getElementById(event.target.dataset.output);
  showMessage(output, "hint", "Working…");
  try {
    output.innerHTML = await submitForm(event.target, event.submitter);
    await refreshLiveElements();
  } catch (error) {
    showMessage(output, "error", error.message);
  }
};

document.addEventListener("submit", handleSubmit);
setInterval(refreshLiveElements, POLL_INTERVAL_MS);
