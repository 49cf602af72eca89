{% extends "monitoring/layout.html" %}
{% set icon = "check" %}

{% block heading %}You already used this link{% endblock %}

{% block content %}
<p>That check-in arrived, and each link works only once. If you have a newer reminder, use its link, or check in from the app.</p>
<a class="button button-tinted" href="heirwell://monitoring">Open Heirwell</a>
{% endblock %}
