{% extends "pages/base.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<h1>Delete your account</h1>
<p class="muted">
  This erases your email address and your backup of pots, servings, members and settings from our
  server. It cannot be undone. We will email you a code to confirm that it is you.
</p>
<form class="card" method="post" action="/delete-account">
  <label for="email">Your Degchi email</label>
  <input
    id="email" name="email" value="{{ email }}" required
    inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"
    {% if error %}aria-invalid="true" aria-describedby="error" autofocus{% endif %}
  />
  {% if error %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
  <button>Email me a code</button>
</form>
{% include "pages/subscription_notice.html" %}
{% endblock %}
