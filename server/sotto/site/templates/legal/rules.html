{% extends "legal/layout.html" %}

{% block title %}Rules{% endblock %}

{% block summary %}
  There’s a real person behind every link. Be curious, be honest and don’t be cruel.
{% endblock %}

{% block article %}
  <h2 class="title">Who can use Sotto</h2>
  <p>
    Sotto is for people who are 18 and over. By making an account or sending a message, you accept
    these rules.
  </p>

  <h2 class="title">What isn’t allowed</h2>
  <ul class="bullet-list">
    <li><strong>Threats.</strong> Don’t threaten anyone or urge them to hurt themselves.</li>
    <li><strong>Harassment.</strong> No bullying, insults or unwanted sexual messages.</li>
    <li>
      <strong>Targeting.</strong> Don’t attack people for who they are, or share their private
      details.
    </li>
    <li><strong>Spam.</strong> No ads, scams, floods of messages or posing as someone else.</li>
    <li>
      <strong>Anything illegal,</strong> above all anything that
      <a href="/child-safety">endangers a child</a>.
    </li>
  </ul>

  <h2 class="title">When someone breaks them</h2>
  <p>
    Report the message in the app. It leaves your inbox at once, and a moderator reviews it.
    Threatening, harassing or targeting messages are removed.
  </p>
  <p>
    You can also block the sender’s browser, filter words or pause your link. If anyone is in
    danger, call your local emergency number first.
  </p>
{% endblock %}

{% block contact_reason %}To report a reply or a link, or to ask about these rules, write to{% endblock %}
