<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="handout_background">#171411</color>
    <color name="handout_text">#efe9df</color>
    <color name="handout_accent">#ff7052</color>
</resources>
