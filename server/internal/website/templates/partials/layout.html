{{define "layout" -}}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>{{template "title" .}} · Stillspin</title>
  <link rel="icon" href="{{getAssetPath "favicon.svg"}}" type="image/svg+xml">
  <link rel="stylesheet" href="{{getAssetPath "site.css"}}">
  {{if ne .Theme "light"}}<link rel="stylesheet" href="{{getAssetPath "dark.css"}}" media="{{if eq .Theme "dark"}}all{{else}}(prefers-color-scheme: dark){{end}}">{{end}}
  <script src="{{getAssetPath "site.js"}}" defer></script>
</head>
<body>
  {{if .HasNavigation}}
  <header class="site-header">
    <div>
      <a class="brand" href="/web/" aria-label="Stillspin home">{{template "disc"}}<span>Stillspin</span></a>
      <nav class="tabs" aria-label="Main">
        <a href="/web/artists" {{if eq .Section "artists"}}aria-current="page"{{end}}>{{template "icon" "account-music-outline"}}Artists</a>
        <a href="/web/releases" {{if eq .Section "releases" "import"}}aria-current="page"{{end}}>{{template "icon" "album"}}Releases</a>
        <a href="/web/alerts" {{if eq .Section "alerts"}}aria-current="page"{{end}}>{{template "icon" "bell-outline"}}Alerts</a>
        <a href="/web/plan" {{if eq .Section "plan"}}aria-current="page"{{end}}>{{template "icon" "card-account-details-outline"}}Plan</a>
      </nav>
    </div>
  </header>
  {{end}}
  <main {{if not .HasNavigation}}class="narrow"{{end}}>
    {{with .Notice}}
    <div class="message tone-{{.Tone}}" role="status">
      {{if eq .Tone "green"}}{{template "icon" "check-circle-outline"}}{{else}}{{template "icon" "information-outline"}}{{end}}
      <div>{{.Text}}</div>
    </div>
    {{end}}
    {{if and .IsReadOnly (eq .Section "artists" "releases" "import" "alerts")}}
    <div class="message tone-amber">
      {{template "icon" "lock-outline"}}
      <div>
        {{if .Account.CanStartTrial}}<a href="/web/plan">Start your free trial</a> to add artists and releases.
        {{else}}Your plan has ended, so checks are paused and everything is read-only. <a href="/web/plan">Renew your plan</a>{{end}}
      </div>
    </div>
    {{end}}
    {{template "content" .}}
  </main>
  {{with .Account}}
  <footer class="site-footer">
    <span class="caption">Signed in as {{.Email}}</span>
    <form method="post" action="/web/sign-out"><button class="button button-text">Sign out</button></form>
  </footer>
  {{end}}
</body>
</html>
{{end}}
