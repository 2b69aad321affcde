<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F8FAFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0F14" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="Your team's business numbers, calls, texts and contacts." />
    <title>Cloud Phone System</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icons/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/app/icons/touch-icon-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f8faff;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/app/icons/icon.svg') center / 56px no-repeat;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible:not(input, textarea) {
        outline: 2px solid #3d7fff;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0f14;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Cloud Phone System needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
