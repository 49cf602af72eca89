{% extends "page/layout.html" %}

{% macro render_clock_button(label, seconds, class_names) %}
<button class="button {{ class_names }}" form="clock" name="advanceSeconds" value="{{ seconds }}">{{ label }}</button>
{% endmacro %}

{% block styles %}
body { max-width: 720px; }
a { color: var(--accent); font-weight: 700; }
h3 { margin: 8px 0 4px; font-size: 1.0625rem; }
summary { cursor: pointer; }
.item { margin: 12px 0; padding: 16px; background: var(--field); border-radius: 16px; }
.item .secondary { margin: 0; font-size: 0.875rem; }
.item .button, .item label { margin-top: 12px; }
.item input { margin: 8px 0 0; background: var(--surface); }
.badge { margin-right: 4px; padding: 3px 10px; background: var(--accent-tint); border-radius: 12px; color: var(--accent); font-size: 0.8125rem; font-weight: 700; }
.button-row { display: grid; grid-template-columns: repeat(auto-fit, minmax(110px, 1fr)); gap: 8px; }
.button-small { min-height: 44px; padding: 8px; font-size: 1rem; }
.text { margin: 8px 0; font-size: 0.9375rem; white-space: pre-wrap; }
{% endblock %}

{% block heading %}Development console{% endblock %}

{% block content %}
<p class="secondary">The monitoring clock reads <strong>{{ now.strftime("%Y-%m-%d %H:%M") }}&nbsp;UTC</strong>. Each button moves it and runs every job once.</p>
<form id="clock" class="button-row" method="post" action="{{ url_for('dev.advance_clock') }}">
  {% for label, seconds in [("Run jobs", 0), ("+1 hour", 3600), ("+1 day", 86400), ("+7 days", 604800)] %}
  {{ render_clock_button(label, seconds, "button-tinted button-small") }}
  {% endfor %}
</form>

<h2>Monitors</h2>
{% set step_labels = {
  "active": "Skip to the due date",
  "checkin_due": "Skip to the grace period",
  "grace": "Skip to the end of grace",
  "awaiting_confirmation": "Skip to the next request",
} %}
{% for monitor in monitors %}
{% set is_awaiting = monitor.state == "awaiting_confirmation" %}
<article class="item">
  <span class="badge">{{ monitor.state }}</span>
  <h3>{{ monitor.planner.name }}</h3>
  <p class="secondary">{{ monitor.planner.email }}</p>
  {% if is_awaiting %}
  <p class="text">To trigger it, open the link in “Please check on…” below and confirm. Then come back and press Run jobs.</p>
  {% endif %}
  {% if monitor.state in step_labels %}
  {{ render_clock_button(step_labels[monitor.state], monitor.seconds_to_next_step, "button-small button-tinted" if is_awaiting else "button-small") }}
  {% endif %}
</article>
{% else %}
<p class="secondary">None yet. Turn on monitoring in the app, or start with a sample.</p>
{% endfor %}
<form method="post" action="{{ url_for('dev.add_sample_planner') }}">
  <button class="button button-small{{ ' button-tinted' if monitors else '' }}">Add a sample planner</button>
</form>

<h2>Inbox</h2>
<p class="secondary">Every message that this server has sent, newest first. <a href="{{ url_for('dev.show_console') }}">Refresh</a></p>
{% for message in messages | reverse %}
<details class="item"{{ " open" if loop.index <= 3 else "" }}>
  <summary>
    <span class="secondary"><span class="badge">{{ message.channel }}</span> {{ message.to }}</span>
    <h3>{{ message.subject or "Text message" }}</h3>
  </summary>
  <p class="text">{{ message.text | trim | urlize(target="_blank") }}</p>
  {% if message.html %}
  <a href="{{ url_for('dev.show_message_html', index=loop.revindex0) }}">View as HTML</a>
  {% endif %}
  {% if can_reply and "CONFIRM" in message.text %}
  <form method="post" action="{{ url_for('dev.send_reply') }}">
    <input type="hidden" name="sender" value="{{ message.to }}">
    <label>Reply by e-mail <input name="text" type="text" required></label>
    <button class="button button-tinted button-small">Send reply</button>
  </form>
  {% endif %}
</details>
{% else %}
<p class="item">No messages yet. Ask for a sign-in code in the app, then refresh this page.</p>
{% endfor %}
{% endblock %}
