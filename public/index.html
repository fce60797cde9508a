<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Voice Reversal Recorder</title>
    <meta
      name="description"
      content="Record or import a sound or a clip and hear it backwards. Free, offline and private."
    />
    <meta name="theme-color" content="#F6F5F2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#111315" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <style>
      :root {
        color-scheme: light dark;
        --ground: #f6f5f2;
        --ink: #17191c;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --ground: #111315;
          --ink: #f3f2ef;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--ground);
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid var(--ink) !important;
        outline-offset: 1px;
      }
      .dropping::after {
        content: '';
        position: fixed;
        inset: 8px;
        border: 3px dashed #0e9f8f;
        border-radius: 20px;
        background: #0e9f8f22;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Voice Reversal Recorder needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
