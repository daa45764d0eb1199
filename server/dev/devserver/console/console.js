const INBOX_POLL_INTERVAL_MS = 1000;

const getElement = id => document.getElementById(id);
const artistSelect = getElement('artist');
const releaseSelect = getElement('release');
const platformSelect = getElement('platform');
let releases = [];

async function sendRequest(path, options) {
  const response = await fetch(path, options);
  const body = response.status === 204 ? null : await response.json();
  if (!response.ok) {
    throw new Error(body.message);
  }
  return body;
}

function postJson(path, body) {
  return sendRequest(path, { method: 'POST', body: JSON.stringify(body) });
}

function renderTemplate(name, fields) {
  const element = getElement(
    `${name}-template`,
  ).content.firstElementChild.cloneNode(true);
  for (const slot of element.querySelectorAll('[data-field]')) {
    slot.textContent = fields[slot.dataset.field];
  }
  return element;
}

function getSelectedText(select) {
  return select.selectedOptions[0].text;
}

function replaceOptions(select, options) {
  const selectedValue = select.value;
  const hadOptions = select.length > 0;
  select.replaceChildren(...options);
  if (hadOptions && options.some(option => option.value === selectedValue)) {
    select.value = selectedValue;
  }
}

async function loadArtistOptions() {
  releases = await sendRequest('/releases');
  const namesById = new Map(
    releases.map(release => [release.artistId, release.artistName]),
  );
  replaceOptions(
    artistSelect,
    [...namesById].map(([id, name]) => new Option(name, id)),
  );
  renderReleaseOptions();
}

function renderReleaseOptions() {
  const options = releases
    .filter(release => release.artistId === artistSelect.value)
    .map(release => new Option(release.title, release.upc));
  replaceOptions(releaseSelect, [...options, new Option('All releases', '')]);
  updateReleaseDayButton();
}

function updateReleaseDayButton() {
  const release = releases.find(({ upc }) => upc === releaseSelect.value);
  getElement('release-day').disabled = !release?.isAwaitingLaunch;
}

function renderMessage(message) {
  const time = new Date(message.receivedAt).toLocaleTimeString();
  const element = renderTemplate('message', {
    subject: message.subject,
    caption: `${message.to} · ${time}`,
  });
  element.id = message.id;
  element.addEventListener('toggle', () => {
    element.querySelector('iframe').srcdoc =
      `${message.html}<base target="_blank">`;
  });
  return element;
}

// Existing elements stay in place, so that an open email does not reload.
async function loadInbox() {
  const messages = await sendRequest('/mail');
  const messageIds = new Set(messages.map(message => message.id));
  const inbox = getElement('inbox');
  [...inbox.children]
    .filter(element => !messageIds.has(element.id))
    .forEach(element => element.remove());
  inbox.prepend(
    ...messages.filter(message => !getElement(message.id)).map(renderMessage),
  );
}

async function loadLogins() {
  const logins = await sendRequest('/logins');
  getElement('logins').append(
    ...logins.map(login => renderTemplate('login', login)),
  );
}

async function loadAddresses() {
  const addresses = await sendRequest('/addresses');
  getElement('preview-link').href = addresses.preview;
  getElement('website-link').href = `${addresses.api}/web/`;
}

async function loadImportableArtist() {
  const artist = await sendRequest('/importable-artist');
  getElement('importable-name').textContent = artist.name;
  for (const url of Object.values(artist.links)) {
    getElement('importable-links').append(renderTemplate('link', { url }));
  }
  for (const release of artist.releases) {
    const element = renderTemplate('release', release);
    element.querySelector('img').src = release.coverUrl;
    getElement('importable-releases').append(element);
  }
}

function bindAction(button, runAction) {
  button.addEventListener('click', async () => {
    const result = getElement('result');
    button.disabled = true;
    try {
      result.textContent = await runAction();
      result.className = 'success';
    } catch (error) {
      result.textContent = error.message;
      result.className = 'failure';
    }
    button.disabled = false;
  });
}

for (const button of document.querySelectorAll('[data-scenario]')) {
  bindAction(button, async () => {
    await postJson('/scenarios', {
      scenario: button.dataset.scenario,
      platform: platformSelect.value,
      artistId: artistSelect.value,
      upc: releaseSelect.value,
    });
    const target = `${getSelectedText(releaseSelect)} · ${getSelectedText(platformSelect)}`;
    return `${button.innerText}: ${target}. Run a check to detect it.`;
  });
}

bindAction(getElement('release-day'), async () => {
  await postJson('/release-day', { upc: releaseSelect.value });
  return 'Release day was yesterday. Run two checks for a no-show, or deliver the release first.';
});

bindAction(getElement('run-check'), async () => {
  const check = await postJson('/checks', { artistId: artistSelect.value });
  return `Check of ${getSelectedText(artistSelect)}: ${check.state} at ${new Date().toLocaleTimeString()}.`;
});

bindAction(getElement('reset'), async () => {
  await postJson('/reset');
  await loadArtistOptions();
  return 'The seed data is restored. Sign in again in the app.';
});

artistSelect.addEventListener('change', renderReleaseOptions);
releaseSelect.addEventListener('change', updateReleaseDayButton);
window.addEventListener('focus', loadArtistOptions);
setInterval(loadInbox, INBOX_POLL_INTERVAL_MS);
loadAddresses();
loadArtistOptions();
loadLogins();
loadInbox();
loadImportableArtist();
