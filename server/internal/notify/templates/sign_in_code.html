{{template "header" .}}
{{template "heading" "Your sign-in code"}}
<p class="secondary" style="margin: 0; color: #525e5f;">It works once, for the next 10 minutes.</p>
<p class="panel" style="margin: 24px 0; padding: 24px 0; border-radius: 8px; background: #f1f4f4; font-size: 40px; line-height: 48px; letter-spacing: 10px; text-indent: 10px; text-align: center;">{{.Content}}</p>
<p style="margin: 0;">Don’t share it with anyone. If you didn’t ask for a code, you can ignore this email.</p>
{{template "footer" .}}
