<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0f172a" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0f172a;
        color: #e2e8f0;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Process Server Job needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
