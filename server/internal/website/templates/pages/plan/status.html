{{define "title"}}Your plan{{end}}

{{define "content"}}
<h1>Your plan</h1>
{{if .Account.CanStartTrial}}
<form class="panel stack" method="post" action="/web/plan/trial">
  <h2>Try Stillspin free for {{getTrialDayCount}} days</h2>
  <ul class="list">
    <li class="row">{{template "icon" "check-circle"}}Your releases watched on eight platforms</li>
    <li class="row">{{template "icon" "check-circle"}}Alerts for takedowns, changes and music that isn’t yours</li>
    <li class="row">{{template "icon" "check-circle"}}Report drafts, and Move Guard for switching distributors</li>
  </ul>
  <div class="actions"><button class="button button-filled">Start free trial</button></div>
  <p class="caption">No card needed. The trial ends by itself.</p>
</form>
{{else}}
<section class="panel stack" aria-label="Status">
  <div class="spread">
    <h2>{{or .Account.PlanName "No plan"}}</h2>
    {{if .IsReadOnly}}<span class="status status-label tone-red">{{template "icon" "close-circle"}}{{if eq .Data.Status "canceled"}}Canceled{{else}}Ended{{end}}</span>
    {{else if eq .Data.Status "past_due"}}<span class="status status-label tone-amber">{{template "icon" "alert-circle"}}Payment past due</span>
    {{else}}<span class="status status-label tone-green">{{template "icon" "check-circle"}}Active</span>{{end}}
  </div>
  {{if .IsReadOnly}}
  <p class="secondary">Checks are paused, so we won’t notice a takedown. Your releases and alerts are kept, read-only, until you renew.</p>
  {{else if eq .Data.Status "trial"}}
  <progress max="{{getTrialDayCount}}" value="{{.Data.TrialDaysLeft}}" aria-label="Trial days left"></progress>
  <p class="secondary"><strong>{{formatCount .Data.TrialDaysLeft "day"}} left.</strong> Checks pause on {{formatDay .Account.TrialEndsAt}} unless you move to a plan.</p>
  {{else if eq .Data.Status "past_due"}}
  <p class="secondary">Checks are still running. Settle the payment to keep it that way.</p>
  {{else}}
  <p class="secondary">Your plan covers every artist in this account.</p>
  {{end}}
</section>
<section class="stack">
  <h2 class="section-label">{{if .IsReadOnly}}Renew{{else}}Change or renew{{end}}</h2>
  <p>Write to <strong>{{.Data.SupportEmail}}</strong> from this account’s address and we’ll set it up.</p>
  <div class="actions"><a class="button {{if .IsReadOnly}}button-filled{{end}}" href="mailto:{{.Data.SupportEmail}}?subject=My%20Stillspin%20plan">{{template "icon" "email-outline"}}Email us about your plan</a></div>
</section>
{{end}}
<section class="stack">
  <h2 class="section-label">Account</h2>
  <div class="actions"><a class="button button-danger" href="/web/plan/deletion">{{template "icon" "delete-outline"}}Delete my account</a></div>
</section>
{{end}}
