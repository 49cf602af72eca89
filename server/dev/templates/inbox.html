<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Heirwell development inbox</title>
    <link rel="icon" href="data:,">
    <style>
      body { max-width: 680px; margin: 0 auto; padding: 32px 16px; background: #EEF4FC; color: #0C1A30; font: 16px/1.5 -apple-system, 'Segoe UI', Roboto, sans-serif; overflow-wrap: anywhere; }
      h1 { margin: 0; font-size: 28px; font-weight: 800; }
      h2 { margin: 8px 0; font-size: 18px; font-weight: 800; }
      a { color: #1A4C8A; font-weight: 700; }
      .card { margin-top: 16px; padding: 20px; background: #FFFFFF; border-radius: 22px; }
      .secondary { margin: 0; color: #4A5A73; font-size: 14px; }
      .badge { margin-right: 4px; padding: 3px 10px; background: #E3EBF5; border-radius: 12px; color: #1A4C8A; font-size: 13px; font-weight: 700; }
      .text { margin: 0 0 8px; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    <p class="secondary">Every message that this server has sent, newest first. <a href="{{ url_for('dev.show_inbox') }}">Refresh</a></p>
    {% for message in messages | reverse %}
    <article class="card">
      <p class="secondary"><span class="badge">{{ message.channel }}</span> to {{ message.to }}</p>
      <h2>{{ message.subject }}</h2>
      <p class="text">{{ message.text | trim | urlize }}</p>
      {% if message.html %}
      <a href="{{ url_for('dev.show_message_html', index=loop.revindex0) }}">View as HTML</a>
      {% endif %}
    </article>
    {% else %}
    <p class="card">No messages yet. Ask for a sign-in code in the app, then refresh this page.</p>
    {% endfor %}
  </body>
</html>
