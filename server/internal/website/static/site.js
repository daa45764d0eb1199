// Optional enhancements. Every page works without this script.

// Shows a busy state and blocks a second submission while the first is in progress.
document.addEventListener('submit', event => {
  if (event.target.querySelector('.is-busy')) {
    event.preventDefault();
    return;
  }
  event.submitter?.classList.add('is-busy');
});

// The back-forward cache restores a page with its busy state.
window.addEventListener('pageshow', () => {
  for (const button of document.querySelectorAll('.is-busy')) {
    button.classList.remove('is-busy');
  }
});

// Refuses an oversized file before its upload starts.
for (const input of document.querySelectorAll('input[data-max-bytes]')) {
  input.addEventListener('change', () => {
    const isTooLarge = input.files[0]?.size > Number(input.dataset.maxBytes);
    input.setCustomValidity(isTooLarge ? input.dataset.tooLargeMessage : '');
    input.reportValidity();
  });
}
