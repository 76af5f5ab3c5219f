<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #faf4e8;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #1a140f;
        }
      }
      /* Nunito has no Greek, Hebrew or Arabic, for which a browser would fall back to a serif. */
      @font-face {
        font-family: 'Nunito-Medium';
        src: local('Arial'), local('Roboto'), local('Liberation Sans');
        unicode-range: U+0370-03FF, U+0590-06FF;
      }
      @font-face {
        font-family: 'Nunito-Bold';
        src: local('Arial Bold'), local('Roboto Bold'), local('Liberation Sans Bold');
        unicode-range: U+0370-03FF, U+0590-06FF;
      }
    </style>
  </head>
  <body>
    <noscript>Family Command Center needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
