{{define "title"}}Your account is being deleted{{end}}

{{define "content"}}
<div class="stack hero tone-grey">
  {{template "disc"}}
  <h1>Your account is being deleted</h1>
  <p class="secondary">Checks have stopped. Everything will be erased on <strong>{{formatDay .Data}}</strong>, unless you cancel before then.</p>
</div>
<form class="stack" method="post" action="/web/plan/deletion/cancel">
  <button class="button button-filled">Cancel deletion</button>
</form>
{{end}}
