<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">WF Squad</string>
    <string name="widget_description">Your next game, and any match you are refereeing.</string>
    <string name="widget_next_game">Next game</string>
    <string name="widget_refereeing">Refereeing</string>
    <string name="widget_no_games_title">No upcoming games</string>
    <string name="widget_no_games_detail">Tap to check for new ones</string>
    <string name="widget_signed_out_title">Sign in</string>
    <string name="widget_signed_out_detail">Your next game will show here</string>
</resources>
