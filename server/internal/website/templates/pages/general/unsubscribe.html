{{define "title"}}Email alerts{{end}}

{{define "content"}}
{{if .Data.IsDone}}
<div class="stack hero tone-green">
  {{template "icon" "check"}}
  <h1>Email alerts are off</h1>
  <p class="secondary">Alerts still appear in the app. You can turn emails back on there, under Settings.</p>
</div>
<a class="button" href="/web/alerts">See your alerts</a>
{{else}}
<div class="stack hero">
  {{template "icon" "bell-off-outline"}}
  <h1>Turn off email alerts?</h1>
  <p class="secondary">Email is the surest way to hear about a takedown. We’ll keep checking, and alerts will still appear in the app.</p>
</div>
<form class="stack" method="post" action="/web/unsubscribe?token={{.Data.Token}}">
  <button class="button button-filled">Turn off email alerts</button>
  <a class="button button-quiet" href="/web/">Keep them on</a>
</form>
{{end}}
{{end}}
