{{template "header" .}}
{{template "heading" "Your account will be deleted"}}
<p class="secondary" style="margin: 0; color: #525e5f;">We’ve signed you out everywhere and stopped all checks and alerts.</p>
<p class="panel" style="margin: 24px 0; padding: 16px; border-radius: 8px; background: #f1f4f4;">On <strong>{{.Content.PurgeDate}}</strong> we’ll erase your artists, releases, alerts and reports for good. Your music on the streaming platforms isn’t affected.</p>
<p style="margin: 0;">Changed your mind, or didn’t ask for this? Sign in on the website before then and cancel the deletion.</p>
{{template "button" .Content.CancelLink}}
{{template "footer" .}}
