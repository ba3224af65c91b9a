<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to Perfora</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #f6f0e4; font-family: Helvetica, Arial, sans-serif">
    <table role="presentation" align="center" width="100%" style="max-width: 440px; background: #fffcf6; border: 1px solid #d3c6ad; border-radius: 18px">
      <tr>
        <td align="center" style="padding: 32px 24px; color: #5e5344; font-size: 15px; line-height: 22px">
          <p style="margin: 0; color: #7a5a1e; font-size: 12px; font-weight: bold; letter-spacing: 2px">PERFORA</p>
          <h1 style="margin: 12px 0; color: #141a22; font: 28px/33px Georgia, serif">Your sign-in code</h1>
          <p style="margin: 20px 0; color: #141a22; font: 36px/44px 'Times New Roman', serif; letter-spacing: 5px">{code}</p>
          <p style="margin: 0 0 20px">Enter it in the app, or tap the button on your phone.</p>
          <a href="{link}" style="display: block; padding: 15px; background: #141a22; border-radius: 14px; color: #f2dfb4; font-size: 16px; font-weight: bold; text-decoration: none">Sign in to Perfora</a>
          <p style="margin: 20px 0 0; font-size: 13px; line-height: 18px">
            The code works once and expires in {minutes} minutes. If you didn’t ask for it, you can ignore this email.
          </p>
        </td>
      </tr>
    </table>
  </body>
</html>
