{{define "icon"}}<svg class="icon icon-{{.}}" viewBox="0 0 24 24" aria-hidden="true"><path d="{{getIconPath (print .)}}"/></svg>{{end}}

{{define "disc"}}
<svg class="disc" viewBox="0 0 200 200" aria-hidden="true">
  <circle class="disc-rim" cx="100" cy="100" r="95" pathLength="80" stroke-dasharray="8.7 1.3" stroke-dashoffset="-0.65"/>
  <circle class="disc-vinyl" cx="100" cy="100" r="86"/>
  <g class="disc-grooves">
    <circle cx="100" cy="100" r="77"/><circle cx="100" cy="100" r="69"/><circle cx="100" cy="100" r="61"/>
    <circle cx="100" cy="100" r="53"/><circle cx="100" cy="100" r="45"/>
  </g>
  <path class="disc-reflection" d="M143 25.5A86 86 0 0 1 176 59.6L24 140.4A86 86 0 0 0 57 174.5Z"/>
  <circle class="disc-label" cx="100" cy="100" r="32"/>
  <circle class="disc-vinyl" cx="100" cy="100" r="4"/>
</svg>
{{end}}

{{/* The argument is the image's path, or empty for a placeholder. */}}
{{define "cover"}}<span class="cover">{{template "icon" "album"}}{{with .}}<img src="{{.}}" alt="" loading="lazy">{{end}}</span>{{end}}
