{% extends "pages/base.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<h1>Check your email</h1>
<p class="muted">
  We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes.
  <a href="/delete-account">Use another email</a>
</p>
<form class="card" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Code</label>
  <input
    id="code" name="code" required autofocus inputmode="numeric" autocomplete="one-time-code"
    {% if error %}aria-invalid="true" aria-describedby="error"{% endif %}
  />
  {% if error %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
  <button class="danger">Delete my account for good</button>
  <button class="secondary" formaction="/delete-account" formnovalidate>Send a new code</button>
</form>
{% include "pages/subscription_notice.html" %}
{% endblock %}
