{% extends "monitoring/layout.html" %}
{% set icon = "info" %}

{% block heading %}This reminder is out of date{% endblock %}

{% block content %}
<p>Since we sent it, you checked in, changed your settings, or a verifier answered for you. The app shows when your next check-in is due.</p>
<a class="button button-tinted" href="heirwell://monitoring">Open Heirwell</a>
{% endblock %}
