{# Mail clients ignore most CSS, so the layout uses tables and inline styles. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="light">
    <title>{{ self.heading() }}</title>
  </head>
  <body style="margin: 0; background: #EEF4FC;">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="background: #EEF4FC;">
      <tr>
        <td align="center" style="padding: 32px 16px;">
          <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; table-layout: fixed; overflow-wrap: break-word; color: #0C1A30; font: 16px/1.55 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;">
            <tr>
              <td style="padding: 0 24px 16px; color: #1A4C8A; font-size: 22px; font-weight: 800; letter-spacing: -0.3px;">Heirwell</td>
            </tr>
            <tr>
              <td style="padding: 28px 24px 12px; background: #FFFFFF; border-radius: 22px;">
                <h1 style="margin: 0 0 16px; font-size: 24px; font-weight: 800; line-height: 1.25; text-wrap: balance;">{% block heading required %}{% endblock %}</h1>
                {% block content required %}{% endblock %}
              </td>
            </tr>
            <tr>
              <td style="padding: 16px 24px 0; color: #4A5A73; font-size: 14px;">{% block footer %}{% endblock %}</td>
            </tr>
          </table>
        </td>
      </tr>
    </table>
  </body>
</html>
