{% extends "monitoring/layout.html" %}
{% set icon = "clock" %}

{% block heading %}This link has expired{% endblock %}

{% block content %}
<p>You are not checked in yet. Please use the link in our most recent message, or check in from the app.</p>
<a class="button" href="heirwell://monitoring">Open Heirwell</a>
{% endblock %}
