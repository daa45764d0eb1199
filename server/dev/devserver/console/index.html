<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Stillspin dev console</title>
    <link rel="icon" href="/image/rings/lagoon" />
    <link rel="stylesheet" href="/console.css" />
    <script type="module" src="/console.js"></script>
  </head>
  <body>
    <header>
      <h1>Stillspin <span class="secondary">dev console</span></h1>
      <nav>
        <a id="preview-link" target="_blank">App preview</a>
        <a id="website-link" target="_blank">Website</a>
        <button id="reset" class="danger">Reset to seed data</button>
      </nav>
    </header>

    <main>
      <div>
        <h2>Scenarios</h2>
        <section class="panel">
          <div class="fields">
            <label>Artist <select id="artist"></select></label>
            <label>Release <select id="release"></select></label>
            <label>
              Platform
              <select id="platform">
                <option value="spotify">Spotify</option>
                <option value="apple_music">Apple Music</option>
                <option value="youtube_music">YouTube Music</option>
                <option value="amazon_music">Amazon Music</option>
                <option value="deezer">Deezer</option>
                <option value="tidal">TIDAL</option>
                <option value="soundcloud">SoundCloud</option>
                <option value="pandora">Pandora</option>
                <option value="">All platforms</option>
              </select>
            </label>
          </div>

          <h3>Availability <span class="secondary">alerts after two checks</span></h3>
          <div class="buttons">
            <button data-scenario="takedown">Take down</button>
            <button data-scenario="track_unplayable">One track unplayable</button>
            <button data-scenario="market_block">Block in the US</button>
            <button id="release-day" title="Needs an upcoming release, such as North of June’s">Reach release day</button>
          </div>
          <h3>Credits and details</h3>
          <div class="buttons">
            <button data-scenario="wrong_credit">Stranger’s track</button>
            <button data-scenario="namesake_profile">File under a namesake</button>
            <button data-scenario="title_change">Change title</button>
            <button data-scenario="date_change">Change date</button>
            <button data-scenario="track_removed">Remove a track</button>
          </div>
          <h3>Move Guard <span class="secondary">start a move in the app first</span></h3>
          <div class="buttons">
            <button data-scenario="move_match">Matching version</button>
            <button data-scenario="move_mismatch">Mismatching version</button>
            <button data-scenario="move_old_removed">Remove old version</button>
          </div>
          <h3>Faults <span class="secondary">raise no alert</span></h3>
          <div class="buttons">
            <button data-scenario="outage">Outage</button>
            <button data-scenario="rate_limit">Rate limit</button>
            <button data-scenario="id_replaced">Replace IDs</button>
          </div>

          <div class="buttons actions">
            <button data-scenario="restore">Restore or deliver</button>
            <button id="run-check" class="filled">Run a check</button>
          </div>
          <p id="result" role="status">A scenario changes only the fake platform. Run a check to detect it.</p>
        </section>

        <h2>Try an import</h2>
        <section class="panel">
          <p>No account has imported <strong id="importable-name"></strong>. Paste a link or the UPCs on the website.</p>
          <ul id="importable-links"></ul>
          <ul id="importable-releases"></ul>
        </section>
      </div>

      <div>
        <h2>Test logins</h2>
        <ul id="logins" class="panel rows"></ul>
        <h2>Inbox</h2>
        <div id="inbox" class="panel rows"></div>
      </div>
    </main>

    <template id="login-template">
      <li><strong class="copyable" data-field="email"></strong><span class="secondary" data-field="description"></span></li>
    </template>
    <template id="message-template">
      <details name="message">
        <summary><strong data-field="subject"></strong><span class="secondary" data-field="caption"></span></summary>
        <iframe title="Email" sandbox="allow-same-origin allow-popups allow-popups-to-escape-sandbox"></iframe>
      </details>
    </template>
    <template id="link-template">
      <li><code class="copyable" data-field="url"></code></li>
    </template>
    <template id="release-template">
      <li><img alt="" /><span data-field="title"></span><code class="copyable" data-field="upc"></code></li>
    </template>
  </body>
</html>
