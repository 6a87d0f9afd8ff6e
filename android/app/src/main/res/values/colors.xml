<resources>
    <color name="accent">#2F7A33</color>
    <color name="icon_background">#2F7A33</color>
    <color name="splash_background">#173B2C</color>
</resources>
