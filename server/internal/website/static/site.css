/* Tokens of the light theme, which dark.css overrides */
:root {
  color-scheme: light;
  --background: #ffffff;
  --surface: #f1f4f4;
  --surface-raised: #e4eaea;
  --border: #d5dddd;
  --text-primary: #0b0f10;
  --text-secondary: #525e5f;
  --accent: #2c6e70;
  --on-accent: #ffffff;
  --link: #256466;
  --success: #12703f;
  --warning: #7f5a00;
  --warning-fill: #b98300;
  --danger: #b92b26;
  --neutral: #5f6b6c;
  --vinyl: #121516;
  --vinyl-groove: #ffffff;
}

/* Elements */
*,
::before,
::after {
  box-sizing: border-box;
}
* {
  margin: 0;
}
html {
  -webkit-text-size-adjust: 100%;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--text-primary);
  font:
    400 1rem/1.375 -apple-system,
    BlinkMacSystemFont,
    Roboto,
    'Segoe UI',
    Arial,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.875rem;
  font-weight: 300;
  line-height: 1.2;
}
h2 {
  font-size: 1.25rem;
  font-weight: 500;
  line-height: 1.3;
}
strong {
  color: var(--text-primary);
  font-weight: 500;
}
a {
  color: var(--link);
  text-underline-offset: 3px;
}
ul,
ol {
  padding: 0;
  list-style: none;
}
fieldset {
  min-width: 0;
  padding: 0;
  border: 0;
}
button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}
summary {
  list-style: none;
  cursor: pointer;
}
summary::-webkit-details-marker {
  display: none;
}
details[open] > summary > .icon-chevron-down {
  transform: rotate(180deg);
}
:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

/* Page frame */
.site-header {
  border-bottom: 1px solid var(--border);
}
.site-header > div,
main,
.site-footer {
  width: 100%;
  max-width: 47rem;
  margin: 0 auto;
  padding: 0 16px;
}
.site-header > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-width: 48px;
  min-height: 60px;
  color: inherit;
  font-size: 1.375rem;
  font-weight: 300;
  text-decoration: none;
}
.brand .disc {
  width: 34px;
}
.brand .disc-rim {
  stroke-width: 10;
}
.brand .disc > :not(.disc-rim) {
  transform: scale(0.92);
  transform-origin: center;
}
.tabs {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  max-width: 28rem;
}
.tabs a {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  min-height: 60px;
  color: var(--text-secondary);
  font-size: 0.75rem;
  text-decoration: none;
  white-space: nowrap;
}
.tabs a[aria-current] {
  box-shadow: inset 0 -2px var(--accent);
  color: var(--link);
  font-weight: 500;
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 24px;
  padding-block: 24px 32px;
}
main.narrow {
  max-width: 26rem;
}
.site-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding-bottom: 16px;
}
.site-footer > form {
  flex: none;
}
@media (max-width: 39.99rem) {
  .brand span {
    display: none;
  }
}
@media (min-width: 40rem) {
  .tabs a {
    flex-direction: row;
    gap: 8px;
    font-size: 0.9375rem;
  }
  html {
    scrollbar-gutter: stable;
  }
  main {
    padding-top: 40px;
  }
  main.narrow {
    justify-content: center;
    padding-bottom: 12vh;
  }
}

/* Layout */
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.stack-tight {
  gap: 8px;
}
.stack-loose {
  gap: 24px;
}
.spread {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
}
/* A button beside the heading must not move it down. */
.spread:has(> h1 + *) {
  margin-top: -6px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(10rem, 100%), 1fr));
  gap: 12px 8px;
}
.panel {
  padding: 0 16px;
  border-radius: 8px;
  background: var(--surface);
}
.panel.stack {
  padding: 16px;
}
.hero {
  align-items: center;
  padding: 32px 0 16px;
  text-align: center;
  text-wrap: balance;
}
.hero > .button {
  margin-top: 12px;
  padding-inline: 24px;
}
.hero > .disc,
.hero > .icon {
  margin-bottom: 12px;
}
.hero > .chips {
  gap: 12px;
  margin-top: 4px;
}
.hero > p {
  max-width: 24rem;
}
.hero > .icon {
  width: 80px;
  height: 80px;
  padding: 20px;
  border-radius: 50%;
  background: var(--surface);
  color: var(--tone, var(--link));
}
.wordmark {
  font-size: 2.625rem;
}

/* Text and tones */
.tone-green {
  --tone: var(--success);
}
.tone-amber {
  --tone: var(--warning);
}
.tone-red {
  --tone: var(--danger);
}
.tone-grey {
  --tone: var(--neutral);
}
.secondary {
  color: var(--text-secondary);
}
.caption {
  color: var(--text-secondary);
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
}
.section-label {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 500;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.status {
  display: flex;
  gap: 6px;
  color: var(--tone, var(--text-secondary));
  font-size: 0.875rem;
}
.status .icon {
  width: 1.125rem;
  height: 1.1875rem;
}
.status-label {
  font-weight: 500;
}
.dot {
  display: inline-block;
  flex: none;
  width: 10px;
  height: 10px;
  margin-inline: 0 4px;
  border-radius: 50%;
  background: var(--tone, var(--link));
}
.dot.tone-amber {
  background: var(--warning-fill);
}
.no-wrap {
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 24px;
  height: 24px;
  fill: currentColor;
}
.icon-chevron-right,
.icon-chevron-down,
.icon-open-in-new {
  color: var(--text-secondary);
}
.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

/* Platform marks */
.icon-spotify {
  color: #1db954;
}
.icon-apple_music {
  color: #fa243c;
}
.icon-youtube_music {
  color: #ff2b2b;
}
.icon-amazon_music {
  color: #1ab3bf;
}
.icon-deezer {
  color: #a238ff;
}
.icon-tidal {
  color: var(--text-primary);
}
.icon-soundcloud {
  color: #ff5500;
}
.icon-pandora {
  color: #4a7bff;
}

/* Buttons */
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.actions-centered {
  justify-content: center;
}
.actions > * {
  flex: 1 1 8rem;
  min-width: fit-content;
}
.actions > .button-filled {
  flex-basis: 100%;
}
.button {
  position: relative;
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  padding: 4px 12px;
  border: 2px solid var(--accent);
  border-radius: 4px;
  background: none;
  color: var(--text-primary);
  font-weight: 500;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button .icon {
  width: 20px;
  height: 20px;
}
.button-filled {
  background: var(--accent);
  color: var(--on-accent);
}
.button-quiet {
  border-color: var(--border);
}
.button-danger {
  border-color: var(--danger);
  color: var(--danger);
}
.button-text {
  flex: none;
  min-width: 48px;
  padding: 0;
  border: 0;
  color: var(--tone, var(--link));
}
.back-link {
  align-self: flex-start;
  margin: -16px 0 -20px;
  color: var(--text-secondary);
  text-align: start;
}
.button:disabled,
.input:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}
.button.is-busy {
  cursor: progress;
}
.button.is-busy .icon {
  display: none;
}
.button.is-busy::before {
  content: '';
  flex: none;
  width: 18px;
  height: 18px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
}
@media (hover: hover) {
  :is(.button:not(:disabled), .chip, .tabs a, .segments a, a.row):hover {
    opacity: 0.85;
  }
}
:is(
  .button:not(:disabled),
  .chip,
  .tabs a,
  .segments a,
  a.row,
  label.row,
  summary
):active {
  opacity: 0.6;
}
.action-bar {
  position: sticky;
  bottom: 0;
  margin: 0 -16px;
  padding: 12px 16px;
  border-top: 1px solid var(--border);
  background: var(--background);
}
html:has(.action-bar) {
  scroll-padding-bottom: 160px;
}
@media (min-width: 40rem) {
  main:not(.narrow) .actions > * {
    flex: none;
    min-width: 10rem;
  }
}

/* Filters and menus */
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chip {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 48px;
  min-height: 48px;
  padding: 0 14px;
  border-radius: 4px;
  box-shadow: inset 0 0 0 1px var(--border);
  color: inherit;
  font-size: 0.875rem;
  text-decoration: none;
}
.chip[aria-current] {
  box-shadow: inset 0 0 0 2px var(--accent);
  color: var(--link);
  font-weight: 500;
}
.segments {
  display: flex;
  padding: 4px;
  border-radius: 8px;
  background: var(--surface);
}
.segments a {
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 48px;
  border-radius: 4px;
  color: var(--text-secondary);
  text-decoration: none;
}
.segments a[aria-current] {
  background: var(--surface-raised);
  color: var(--text-primary);
  font-weight: 500;
}
.menu {
  position: relative;
}
.menu > summary {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  min-height: 48px;
  font-size: 1.25rem;
  font-weight: 500;
}
.menu > .panel {
  position: absolute;
  z-index: 1;
  width: min(100%, 22rem);
  max-height: 60vh;
  overflow-y: auto;
  border: 1px solid var(--neutral);
}
.menu .icon-check {
  color: var(--link);
}

/* Forms */
.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
  min-width: 0;
}
.field > label {
  color: var(--text-secondary);
  font-size: 0.875rem;
}
.input {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 11px 12px;
  border: 2px solid transparent;
  border-radius: 4px;
  background: var(--surface-raised);
  font-variant-numeric: tabular-nums;
  appearance: none;
  resize: vertical;
  text-overflow: ellipsis;
}
.input[type='date'] {
  padding-block: 10px;
}
.input::placeholder {
  color: var(--text-secondary);
  opacity: 1;
}
.input:focus {
  border-color: var(--accent);
  outline: 0;
}
.input[aria-invalid] {
  border-color: var(--danger);
}
.input-code {
  min-height: 64px;
  padding-left: calc(12px + 0.5em);
  font-size: 1.875rem;
  letter-spacing: 0.5em;
  text-align: center;
}
.input-frame {
  position: relative;
  display: flex;
  align-items: center;
}
.input-frame > .icon {
  position: absolute;
  left: 12px;
  color: var(--text-secondary);
  pointer-events: none;
}
.input-frame > .icon + .input {
  padding-left: 44px;
}
.input-frame > select {
  padding-right: 44px;
  text-overflow: ellipsis;
}
.input-frame > select + .icon {
  right: 12px;
  left: auto;
}
.file-area {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 24px 16px;
  border: 2px dashed var(--border);
  border-radius: 8px;
  text-align: center;
}
.file-area:has([aria-invalid]) {
  border-color: var(--danger);
}
.file-area > .icon {
  width: 40px;
  height: 40px;
  color: var(--link);
}
.file-area input {
  width: 17rem;
  max-width: 100%;
  color: var(--text-secondary);
}
.file-area input::file-selector-button {
  min-height: 48px;
  margin-right: 12px;
  padding: 0 16px;
  border: 2px solid var(--accent);
  border-radius: 4px;
  background: none;
  color: var(--text-primary);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}
input[type='checkbox'] {
  display: grid;
  flex: none;
  place-content: center;
  width: 24px;
  height: 24px;
  border: 2px solid var(--neutral);
  border-radius: 4px;
  appearance: none;
  cursor: pointer;
}
input[type='checkbox']:checked {
  border-color: var(--accent);
  background: var(--accent);
}
input[type='checkbox']:checked::before {
  content: '';
  width: 13px;
  height: 7px;
  border: solid var(--on-accent);
  border-width: 0 0 2px 2px;
  transform: translateY(-2px) rotate(-45deg);
}
/* An unselected release needs no title or date. */
label.row:not(:has(:checked)) + .row-details {
  display: none;
}
.track-fields {
  display: grid;
  grid-template-columns: minmax(0, 1fr) min(14ch + 28px, 60%);
  gap: 8px;
}

/* Messages */
.message {
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--tone);
  border-radius: 4px;
  font-size: 0.9375rem;
}
.message > .icon {
  width: 22px;
  height: 22px;
  color: var(--tone);
}
.message > div {
  flex: 1;
}
.bullets {
  padding-left: 20px;
  list-style: disc;
}
.bullets.row-details {
  font-size: 0.875rem;
}
.bullets > li + li {
  margin-top: 8px;
}

/* Lists */
.list > * + * {
  border-top: 1px solid var(--border);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 56px;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}
label.row {
  cursor: pointer;
}
.row-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 2px;
  min-width: 0;
}
.row-title {
  font-size: 1.0625rem;
  font-weight: 500;
  line-height: 1.3;
}
.row-title.is-read {
  font-weight: 400;
}
.row-details {
  padding-bottom: 12px;
}
.row > .icon-check-circle {
  color: var(--success);
}
.row > .icon-circle-outline {
  color: var(--warning-fill);
}
.cover {
  display: grid;
  flex: none;
  align-self: flex-start;
  place-items: center;
  width: 56px;
  height: 56px;
  overflow: hidden;
  border-radius: 4px;
  background: var(--surface-raised);
  color: var(--tone, var(--neutral));
}
.cover > * {
  grid-area: 1 / 1;
}
.cover > img {
  width: 100%;
  height: 100%;
  min-height: 0;
  object-fit: cover;
}
.cover > .icon {
  width: 50%;
  height: 50%;
}
.row-large .cover {
  width: 72px;
  height: 72px;
}
.platform-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 8px;
  background: var(--surface-raised);
}

/* Evidence */
.fact {
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 16px;
}
.fact > dt {
  color: var(--text-secondary);
}
.fact a {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  margin: -12px 0;
  text-decoration: none;
}
.fact .icon {
  width: 20px;
  height: 20px;
}
.change {
  padding: 12px 0;
}
.change > dt {
  margin-bottom: 4px;
  font-weight: 500;
}
.change > dd {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  gap: 12px;
}
.change .icon {
  width: 20px;
  margin-top: 1.125rem;
  color: var(--text-secondary);
}
.change del {
  color: var(--text-secondary);
}
.change ins {
  color: var(--warning);
  text-decoration: none;
}
@media (max-width: 22.5rem) {
  .fact > dt {
    width: 100%;
  }
  .change > dd {
    grid-template-columns: 1fr;
    gap: 8px;
  }
  .change .icon {
    display: none;
  }
}

/* Bars */
.bar {
  display: flex;
  gap: 3px;
  margin: 4px 0 2px;
}
.bar > span {
  flex: 1;
  height: 6px;
  border-radius: 2px;
  background: var(--border);
}
.bar > .is-done {
  background: var(--accent);
}
.bar > .is-live {
  background: var(--success);
  opacity: 0.6;
}
.bar > .is-changed {
  background: var(--warning-fill);
}
.bar > :is(.is-missing, .is-partly-live) {
  background: var(--danger);
}
progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--border);
  appearance: none;
}
.hero progress {
  max-width: 20rem;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--accent);
}
progress::-moz-progress-bar {
  background: var(--accent);
}

/* Disc */
.disc {
  flex: none;
  width: 200px;
  max-width: 100%;
}
.disc-rim {
  fill: none;
  stroke: var(--tone, var(--accent));
  stroke-width: 6;
}
.disc-vinyl {
  fill: var(--vinyl);
}
.disc-grooves {
  fill: none;
  stroke: var(--vinyl-groove);
  opacity: 0.08;
}
.disc-reflection {
  fill: var(--vinyl-groove);
  opacity: 0.04;
}
.disc-label {
  fill: var(--tone, var(--accent));
  stroke: var(--tone, var(--accent));
  stroke-opacity: 0.2;
  stroke-width: 16;
}

@keyframes rotate {
  to {
    transform: rotate(1turn);
  }
}
@media (prefers-reduced-motion: no-preference) {
  /* The disc repeats after half a turn, which takes as long as the progress page's refresh interval. */
  .is-in-progress .disc {
    animation: rotate 2s linear infinite;
  }
  .button.is-busy::before {
    animation: rotate 0.8s linear infinite;
  }
}
