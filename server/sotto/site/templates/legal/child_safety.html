{% extends "legal/layout.html" %}

{% block title %}Child safety{% endblock %}

{% block summary %}
  Sotto is for people who are 18 and over, and has no tolerance for child sexual abuse or
  exploitation.
{% endblock %}

{% block article %}
  <h2 class="title">What is banned</h2>
  <p>
    Nobody may use Sotto to sexualize, groom, extort, traffic or otherwise endanger a child, or to
    share or ask for material that does.
  </p>

  <h2 class="title">How Sotto limits the risk</h2>
  <ul class="bullet-list">
    <li>Everyone who signs up confirms that they are 18 or over.</li>
    <li>Messages are plain text. They can’t hold photos, videos or files.</li>
    <li>There is no directory, feed or people search.</li>
  </ul>

  <h2 class="title">How to report</h2>
  <p>
    Open the message in the app and tap Report, or write to the address below. We remove messages
    that break these standards, and report child sexual abuse material to the authorities as the law
    requires.
  </p>
  <p>
    If a child is in danger, call your local emergency number first. You can also report to the
    <a href="https://report.cybertip.org">NCMEC CyberTipline</a>.
  </p>
{% endblock %}

{% block contact_reason %}For any child-safety concern, including an account held by someone under 18, write to{% endblock %}
