<!doctype html>
<html lang="$lang" dir="$direction">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>$heading</title>
  </head>
  <body style="margin: 0; padding: 32px 16px; background: #faf6f0">
    <div
      lang="$lang"
      dir="$direction"
      style="max-width: 420px; margin: 0 auto; padding: 32px; border-radius: 16px; background: #ffffff; color: #221b14; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif"
    >
      <p style="margin: 0 0 24px; font-weight: 700; color: #7a4a00">Sunpatch</p>
      <h1 style="margin: 0 0 8px; font-size: 22px">$heading</h1>
      <p style="margin: 0">$instruction</p>
      <p
        dir="ltr"
        style="margin: 24px 0; padding: 16px; border-radius: 12px; background: #ffefd1; font-size: 34px; font-weight: 700; letter-spacing: 6px; text-align: center"
      >$code</p>
      <p style="margin: 0 0 16px">$expiry</p>
      <p style="margin: 0; font-size: 14px; color: #6b5f53">$ignore</p>
    </div>
  </body>
</html>
