<resources>
    <color name="accent">#5FD37E</color>
</resources>
