{% extends "monitoring/layout.html" %}
{% set icon = "info" %}

{% block heading %}Monitoring has ended{% endblock %}

{% block content %}
<p>A verifier confirmed that {{ planner_name }} has died, so we are writing to the people in this plan.</p>
<p>If that is you, we are sorry for this serious mistake. Open Monitoring in the app now to see who has been told, and to cancel any message that hasn’t gone out.</p>
<a class="button" href="heirwell://monitoring">Open Heirwell</a>
{% endblock %}
