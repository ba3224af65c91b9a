<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="robots" content="noindex" />
    <title>Open Perfora</title>
  </head>
  <body style="margin: 0; background: #080e14; color: #b9ad9a; font: 15px/22px system-ui, sans-serif; text-align: center">
    <main style="max-width: 360px; margin: 18vh auto 0; padding: 0 18px">
      <p style="color: #e2c58d; font-size: 12px; font-weight: bold; letter-spacing: 2px">PERFORA</p>
      <h1 style="margin: 0 0 24px; color: #f2e9da; font: 34px/39px Georgia, serif">One tap to sign in</h1>
      <a href="{link}" style="display: block; padding: 15px; background: #e2c58d; border-radius: 14px; color: #080e14; font-size: 16px; font-weight: bold; text-decoration: none">Open Perfora</a>
      <p style="margin: 32px 0 8px">Is Perfora on another device? Enter this code there:</p>
      <p style="margin: 0; color: #f2e9da; font: 36px/44px 'Times New Roman', serif; letter-spacing: 5px; user-select: all">{code}</p>
    </main>
  </body>
</html>
