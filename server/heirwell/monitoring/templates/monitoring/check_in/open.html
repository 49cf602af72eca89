{% extends "monitoring/layout.html" %}
{% set icon = "pulse" %}

{% block heading %}Are you OK?{% endblock %}

{% block content %}
<p>This check-in is for {{ planner_name }}. Press the button, and we won’t ask again for {{ interval_days }} days.</p>
<form method="post">
  <button class="button" name="response" value="ok">I'm OK</button>
</form>
{% endblock %}

{% block footer %}If you are reading this because they have died, we are very sorry. Please don’t press the button: we will ask the people they chose as verifiers.{% endblock %}
