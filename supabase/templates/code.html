<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px; background: #f4efe6; color: #191c1f; font-family: sans-serif">
    <div style="max-width: 420px; margin: 0 auto; padding: 24px; border-radius: 16px; background: #ffffff">
      <h1 style="margin: 0 0 12px; font-size: 22px">Your Stampfinch code</h1>
      <p>Type this code into the app. It works once.</p>
      <p style="font-size: 36px; font-weight: 700; letter-spacing: 6px; color: #006b47">{{ .Token }}</p>
      <p style="color: #565d68">If you did not ask for a code, you can ignore this e-mail.</p>
    </div>
  </body>
</html>
