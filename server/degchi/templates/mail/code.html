{# Mail clients support little CSS, hence the tables and inline styles. #}
{% set serif = "Fraunces, Georgia, serif" %}
{% set sans = "'Plus Jakarta Sans', -apple-system, 'Segoe UI', Roboto, Arial, sans-serif" %}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ wording.heading }}</title>
    <style>
      @media (prefers-color-scheme: dark) {
        .page { background: #17120f !important; }
        .card { background: #241d19 !important; border-color: #3c322b !important; }
        .code { background: #3f2417 !important; }
        .foreground { color: #f7f0e7 !important; }
        .muted { color: #b8aa9e !important; border-color: #3c322b !important; }
        .primary { color: #f28e5f !important; }
      }
    </style>
  </head>
  <body class="page" style="margin: 0; background: #fbf7f0">
    <table class="page" role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #fbf7f0">
      <tr>
        <td align="center" style="padding: 32px 20px">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 460px">
            <tr>
              <td class="primary" style="padding: 0 4px 16px; font: 700 26px/32px {{ serif }}; color: #b0461c">Degchi</td>
            </tr>
            <tr>
              <td class="card" style="padding: 28px 24px; background: #ffffff; border: 1px solid #e8dfd1; border-radius: 20px; font: 15px/22px {{ sans }}">
                <h1 class="foreground" style="margin: 0 0 8px; font: 700 24px/30px {{ serif }}; color: #211712">{{ wording.heading }}</h1>
                <p class="muted" style="margin: 0; color: #6b5e55">{{ wording.instruction }}</p>
                <p class="code primary" style="margin: 20px 0; padding: 18px 0 18px 8px; background: #fcebdf; border-radius: 14px; font: 700 36px/44px {{ sans }}; letter-spacing: 8px; text-align: center; color: #b0461c">{{ code }}</p>
                <p class="foreground" style="margin: 0; color: #211712">It works once and expires in {{ lifetime_minutes }} minutes. Never share it with anyone.</p>
                <p class="muted" style="margin: 20px 0 0; padding-top: 20px; border-top: 1px solid #e8dfd1; font-size: 13px; line-height: 19px; color: #6b5e55">Didn't ask for this code? {{ wording.reassurance }}</p>
              </td>
            </tr>
            <tr>
              <td class="muted" style="padding: 16px 4px 0; font: 12px/18px {{ sans }}; color: #6b5e55">
                Degchi, your household's kitchen ledger<br />
                Questions? Write to <a class="primary" href="mailto:{{ support_email }}" style="color: #b0461c">{{ support_email }}</a>
              </td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
