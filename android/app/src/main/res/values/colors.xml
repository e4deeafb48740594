<resources>
    <color name="background">#131313</color>
    <color name="accent">#FF6B9D</color>
</resources>
