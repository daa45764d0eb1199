/* The layout links this file by theme. light-dark() needs iOS 17.5, and the app's web view can be older. */
:root {
  color-scheme: dark;
  --background: #000000;
  --surface: #15191a;
  --surface-raised: #222728;
  --border: #2c3334;
  --text-primary: #ffffff;
  --text-secondary: #a3adae;
  --accent: #5f9ea0;
  --on-accent: #000000;
  --link: #84c7c9;
  --success: #4cc38a;
  --warning: #e0ae2f;
  --warning-fill: #e0ae2f;
  --danger: #f4685e;
  --neutral: #8a9596;
}
