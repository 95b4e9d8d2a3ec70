<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="handout_background">#f7f6f2</color>
    <color name="handout_text">#23211d</color>
    <color name="handout_accent">#c92f14</color>
    <color name="ic_launcher_background">#171411</color>
</resources>
