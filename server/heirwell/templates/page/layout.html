<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ self.heading() }} · Heirwell</title>
    <link rel="icon" href="data:,">
    <style nonce="{{ style_nonce }}">
      {% include "page/layout.css" %}
      {% block styles %}{% endblock %}
    </style>
  </head>
  <body>
    <header>Heirwell</header>
    <main>
      {% block icon %}{% endblock %}
      <h1>{% block heading required %}{% endblock %}</h1>
      {% block content required %}{% endblock %}
    </main>
    <footer>{% block footer %}{% endblock %}</footer>
  </body>
</html>
