<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Countersign</title>
    <meta name="theme-color" content="#854BDA" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-title" content="Countersign" />
    <meta name="apple-mobile-web-app-status-bar-style" content="default" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 16px;
        background: linear-gradient(#854bda, #6e3dd1);
        color: white;
        font:
          15px system-ui,
          sans-serif;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash">
      <svg role="img" aria-label="Countersign" width="104" height="104" viewBox="0 0 64 64" fill="none" stroke="white">
        <path
          d="M41 10.5A24 24 0 1 0 52 42M21 32l9 9 26-24"
          stroke-width="7"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
      <noscript>Countersign needs JavaScript.</noscript>
    </div>
  </body>
</html>
